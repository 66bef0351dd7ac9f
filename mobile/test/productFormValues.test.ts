import { toFormValues, toProductInput } from '../src/screens/dashboard/products/form/productFormValues';

test('extra rows keep their order through the form', () => {
  const extraRows = ['Origin', 'Frame', 'Gift'].map((label) => ({ label, value: 'x' }));
  const values = toFormValues({
    title: 'Panel',
    priceIqd: 150_000,
    stock: 1,
    watts: 585,
    specs: { voc: 52 },
  });
  expect(toFormValues(toProductInput({ ...values, extraRows })).extraRows).toEqual(extraRows);
});

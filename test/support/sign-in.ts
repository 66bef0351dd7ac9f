/** Fills the English sign-in form, which must be on screen, with `phone` and the code sent to it. */
export async function submitSignInForm(page, server, phone) {
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeInput = page.getByLabel('Verification code');
  await codeInput.waitFor();
  await codeInput.fill(server.getSignInCode(phone));
}

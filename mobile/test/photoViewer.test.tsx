import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Pager } from '../src/components/photos/Pager';
import { PhotoViewer } from '../src/components/photos/PhotoViewer';
import { ZoomedPhoto } from '../src/components/photos/ZoomedPhoto';

const PRIVATE_SOURCE = { uri: '/api/media/licence-1', headers: { Authorization: 'Bearer token' } };

function renderViewer(photo) {
  render(<PhotoViewer photos={[photo]} index={0} label="Photo" onClose={jest.fn()} />);
  fireEvent(screen.UNSAFE_getByType(Pager).children[0], 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
}

function getRenderedCachePolicy() {
  return screen.UNSAFE_getByType(Image).props.cachePolicy;
}

test('the viewer caches a public photo on the disk', () => {
  renderViewer('/api/media/product-1');
  expect(getRenderedCachePolicy()).toBe('disk');
});

test('the viewer caches a private photo only in memory', () => {
  renderViewer(PRIVATE_SOURCE);
  expect(getRenderedCachePolicy()).toBe('memory');
});

test('a zoomed private photo is cached only in memory', () => {
  render(<ZoomedPhoto source={PRIVATE_SOURCE} label="Photo" />);
  expect(getRenderedCachePolicy()).toBe('memory');
});

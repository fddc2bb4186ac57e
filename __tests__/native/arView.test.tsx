import { render, screen } from '@testing-library/react-native';

import type { ArSessionModule } from '@/modules/ar-session/ArSessionModule';
import { createNativeArView } from '@/native/arView';

it('renders the view of the ArSession module', () => {
  const ArView = createNativeArView({} as ArSessionModule);

  render(<ArView testID="ar-view" />);

  expect(screen.getByTestId('ar-view').type).toBe('ViewManagerAdapter_ArSession');
});

it('renders a plain view without the native module', () => {
  const ArView = createNativeArView(null);

  render(<ArView testID="ar-view" />);

  expect(screen.getByTestId('ar-view').type).toBe('View');
});

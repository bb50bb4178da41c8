import { fireEvent, screen } from '@testing-library/react-native';

export const fillFields = valuesByLabel =>
  Object.entries(valuesByLabel).forEach(([label, value]) =>
    fireEvent.changeText(screen.getByLabelText(label), value),
  );

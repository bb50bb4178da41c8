import { screen } from '@testing-library/react-native';
import {
  createDesign,
  createFakeServer,
  press,
  renderApp,
} from '../../support';

export const getListField = () =>
  screen.getByLabelText('Type or paste designs, one per line');

/** Opens Quick order on a catalogue of R-101, with sizes, and E-301, without. */
export const openQuickOrder = async () => {
  const designs = [
    createDesign(),
    createDesign({ designNo: 'E-301', category: 'earring', sizes: [] }),
  ];
  const app = await renderApp({ server: createFakeServer({ designs }) });
  await press('Quick order');
  return app;
};

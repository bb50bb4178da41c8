import Check from 'lucide-react-native/icons/check';
import { Fragment } from 'react';
import BottomSheet from './BottomSheet';
import Divider from './Divider';
import Icon from './Icon';
import ListRow from './ListRow';

/**
 * A sheet of `options`, each `{value, label, description?, icon?}`. A press
 * closes it and calls `onSelect(value)`. With `selectedValue` the options are
 * radio buttons; without it they are actions.
 */
const OptionSheet = ({ options, selectedValue, onSelect, ...sheetProps }) => {
  const isChoice = selectedValue !== undefined;
  return (
    <BottomSheet {...sheetProps}>
      {options.map(({ value, label, description, icon }, index) => (
        <Fragment key={String(value)}>
          {index > 0 && <Divider />}
          <ListRow
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isChoice ? value === selectedValue : undefined}
            icon={icon}
            title={label}
            subtitle={description}
            right={value === selectedValue && <Icon icon={Check} />}
            onPress={() => {
              sheetProps.onClose();
              onSelect(value);
            }}
          />
        </Fragment>
      ))}
    </BottomSheet>
  );
};

export default OptionSheet;

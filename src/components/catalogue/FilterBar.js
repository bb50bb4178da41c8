import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  CATEGORY_OPTIONS,
  PURITY_OPTIONS,
  SORT_LABELS,
  SORT_OPTIONS,
  spacing,
} from '../../constants';
import { Chip, ChipRow, OptionSheet } from '../common';

const FILTERS = [
  { name: 'category', title: 'Category', options: CATEGORY_OPTIONS },
  { name: 'purity', title: 'Purity', options: PURITY_OPTIONS },
];
const SHEETS = [
  { name: 'sort', title: 'Sort by', options: SORT_OPTIONS },
  ...FILTERS,
];

/**
 * The sort and filter chips of a design list. `values` is `{sort, category,
 * purity}`; `onChange` receives the changed one, undefined for a removed filter.
 */
const FilterBar = ({ values, onChange }) => {
  const [openSheetName, setOpenSheetName] = useState(null);

  const renderFilterChip = ({ name, title, options }) => {
    const option = options.find(({ value }) => value === values[name]);
    return option ? (
      <Chip
        key={name}
        role="button"
        isSelected
        label={option.label}
        accessibilityLabel={`Remove filter ${option.label}`}
        trailingIcon={X}
        onPress={() => onChange({ [name]: undefined })}
      />
    ) : (
      <Chip
        key={name}
        label={title}
        trailingIcon={ChevronDown}
        onPress={() => setOpenSheetName(name)}
      />
    );
  };

  return (
    <>
      <ChipRow style={styles.row}>
        <Chip
          icon={ArrowDownUp}
          label={SORT_LABELS[values.sort]}
          accessibilityLabel={`Sort: ${SORT_LABELS[values.sort]}`}
          onPress={() => setOpenSheetName('sort')}
        />
        {FILTERS.map(renderFilterChip)}
      </ChipRow>
      {SHEETS.map(({ name, title, options }) => (
        <OptionSheet
          key={name}
          title={title}
          options={options}
          selectedValue={values[name] ?? null}
          isVisible={openSheetName === name}
          onSelect={value => onChange({ [name]: value })}
          onClose={() => setOpenSheetName(null)}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});

export default FilterBar;

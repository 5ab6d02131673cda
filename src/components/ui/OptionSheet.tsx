import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';
import { normalizeForSearch } from '@/utils/text';

import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { RowDivider, RowGroup, Surface } from './Surface';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  value: string;
  onSelect: (value: Value) => void;
}

interface OptionSheetProps<Value extends string> extends OptionListProps<Value> {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;

  function selectOption(selectedValue: Value): void {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet {...sheetProps} isFullHeight={isSearchable}>
      {isSearchable ? (
        <SearchableOptions options={options} value={value} onSelect={selectOption} />
      ) : (
        <RowGroup>
          {options.map((option) => (
            <OptionRow
              key={option.value}
              option={option}
              isSelected={option.value === value}
              onSelect={selectOption}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

function SearchableOptions<Value extends string>({
  options,
  value,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matchingOptions = options.filter(({ label, description = '' }) =>
    normalizeForSearch(`${label} ${description}`).includes(normalizeForSearch(search)),
  );
  return (
    <Stack fill style={styles.searchable}>
      <SearchField label={t('search')} value={search} onChange={setSearch} />
      <Surface fill style={styles.list}>
        <FlashList
          data={matchingOptions}
          keyExtractor={(option) => option.value}
          renderItem={({ item }) => (
            <OptionRow option={item} isSelected={item.value === value} onSelect={onSelect} />
          )}
          ItemSeparatorComponent={RowDivider}
          ListEmptyComponent={
            <Typography color="textSecondary" align="center" style={styles.noMatches}>
              {t('noMatches', { search })}
            </Typography>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      </Surface>
    </Stack>
  );
}

interface OptionRowProps<Value extends string> {
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

function OptionRow<Value extends string>({
  option,
  isSelected,
  onSelect,
}: OptionRowProps<Value>): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(option.value)}
      style={styles.option}
    >
      {option.icon && <IconCircle name={option.icon} />}
      <Stack fill gap="none">
        <Typography variant={isSelected ? 'bodyStrong' : 'body'}>{option.label}</Typography>
        {option.description ? (
          <Typography variant="caption" color="textSecondary">
            {option.description}
          </Typography>
        ) : null}
      </Stack>
      {isSelected && <Icon name="checkmark-circle" size={22} color="progressFill" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  searchable: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  list: { padding: 0 },
  noMatches: { padding: spacing.xl },
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});

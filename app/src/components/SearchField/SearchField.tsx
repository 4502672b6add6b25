import { StyleSheet, View } from 'react-native';

import { foldForSearch } from '@dispensary/domain';

import { ground, radius, space, useColors } from '@/theme';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input } from '../Input';
import { usePageMargins } from '../Inset';

export interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  onSubmit?: () => void;
}

export function SearchField({
  label,
  value,
  onChange,
  placeholder = label,
  onSubmit,
}: SearchFieldProps) {
  return (
    <View
      style={[styles.field, usePageMargins(space.md), ground(useColors().fill)]}
    >
      <Icon name="search" tone="secondary" size={20} />
      <Input
        kind="search"
        role="searchbox"
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {!!value && (
        <IconButton
          icon="clear"
          tone="secondary"
          label="Clear"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

/** Whether every word typed occurs in the texts, in any order and case. */
export function matchesSearch(
  search: string,
  ...texts: (string | undefined)[]
) {
  if (!search) return true;
  const all = foldForSearch(texts.join(' '));
  return foldForSearch(search)
    .split(/\s+/)
    .every(word => all.includes(word));
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.sheet,
  },
});

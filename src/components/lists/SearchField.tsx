import {Input, makeStyles} from '@rneui/themed';
import React from 'react';
import Icon from '../Icon';
import IconButton from '../IconButton';

interface SearchFieldProps {
  placeholder: string;
  value?: string;
  onChange: (query: string) => void;
}

const SearchField: React.FC<SearchFieldProps> = ({
  placeholder,
  value = '',
  onChange,
}) => {
  const styles = useStyles();
  return (
    <Input
      role="searchbox"
      aria-label={`Search: ${placeholder}`}
      placeholder={placeholder}
      value={value}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      inputContainerStyle={styles.box}
      inputStyle={styles.input}
      leftIcon={<Icon name="magnify" color="textSecondary" />}
      rightIcon={
        value ? (
          <IconButton
            icon="close"
            label="Clear text"
            color="textSecondary"
            onPress={() => onChange('')}
          />
        ) : undefined
      }
      onChangeText={onChange}
    />
  );
};

const useStyles = makeStyles(({colors}) => ({
  box: {
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.surfaceVariant,
    paddingLeft: 11,
  },
  input: {paddingHorizontal: 8},
}));

export default SearchField;

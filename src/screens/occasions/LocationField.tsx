import React from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import TextField from '../../components/forms/TextField';
import Icon from '../../components/Icon';
import {suggestLocations} from '../../domain/locations';
import {useAppSelector} from '../../hooks/store';
import {selectLocations} from '../../store/selectors';
import type {OccasionFieldProps} from './types';

const LocationField: React.FC<OccasionFieldProps> = ({control}) => {
  const {field} = useController({control, name: 'location'});
  const suggestions = suggestLocations(
    useAppSelector(selectLocations),
    field.value,
  );

  return (
    <TextField
      control={control}
      name="location"
      label="Location"
      returnKeyType="done"
      leftIcon={
        <Icon
          name="map-marker-outline"
          size={20}
          color="textSecondary"
          style={styles.icon}
        />
      }>
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map(location => (
            <Chip
              key={location}
              label={location}
              onPress={() => field.onChange(location)}
            />
          ))}
        </ChipGroup>
      )}
    </TextField>
  );
};

const styles = StyleSheet.create({
  icon: {marginLeft: 12, marginRight: -6},
});

export default LocationField;

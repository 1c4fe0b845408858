import React from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import FavouriteButton from '../FavouriteButton';
import type {FieldBinding} from './types';

const FavouriteField = <Values extends FieldValues>(
  binding: FieldBinding<Values, boolean>,
) => {
  const {field} = useController(binding);
  return (
    <FavouriteButton isFavourite={field.value} onChange={field.onChange} />
  );
};

export default FavouriteField;

import {makeStyles} from '@rneui/themed';
import React, {useContext, useImperativeHandle, useRef} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import ErrorMessage from '../../components/ErrorMessage';
import {RevealFieldContext} from '../../components/forms/FormScrollView';
import type {FieldBinding} from '../../components/forms/types';
import Icon from '../../components/Icon';
import {useSheet} from '../../components/layout/useSheet';
import LinkCard from '../../components/LinkCard';
import PostcardSummary from '../../components/records/PostcardSummary';
import {formatCatalogueLabel} from '../../domain/labels';
import type {Postcard} from '../../domain/schemas';
import {useAppSelector} from '../../hooks/store';
import {selectPostcardById} from '../../store/selectors';
import PostcardPickerSheet from './PostcardPickerSheet';

const PLACEHOLDER = 'Choose a postcard';

const PostcardField = <Values extends FieldValues>({
  onSelect,
  ...binding
}: FieldBinding<Values, string> & {
  onSelect?: (postcard: Postcard) => void;
}) => {
  const styles = useStyles();
  const {field, fieldState} = useController(binding);
  const postcard = useAppSelector(state =>
    selectPostcardById(state, field.value),
  );
  const picker = useSheet();
  const revealField = useContext(RevealFieldContext);
  const viewRef = useRef<View>(null);

  useImperativeHandle(field.ref, () => ({
    focus: () => revealField(viewRef.current),
  }));

  const handleSelect = (selected: Postcard) => {
    field.onChange(selected.id);
    onSelect?.(selected);
  };

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <LinkCard
        aria-label={
          postcard
            ? `Postcard: ${formatCatalogueLabel(postcard.catalogueNo)}, ${postcard.name}`
            : PLACEHOLDER
        }
        style={[styles.card, fieldState.invalid && styles.invalid]}
        onPress={picker.open}>
        {postcard ? (
          <PostcardSummary postcard={postcard} />
        ) : (
          <>
            <View style={styles.emptySwatch}>
              <Icon name="image-outline" color="outline" />
            </View>
            <AppText variant="subtitle" style={styles.placeholder}>
              {PLACEHOLDER}
            </AppText>
          </>
        )}
        <Icon name="chevron-down" />
      </LinkCard>
      {fieldState.invalid && (
        <ErrorMessage message="Choose the postcard that this belongs to." />
      )}
      {picker.isOpen && (
        <PostcardPickerSheet
          selectedId={field.value}
          onSelect={handleSelect}
          onClose={picker.close}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  field: {gap: 6},
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  invalid: {borderColor: colors.red},
  emptySwatch: {
    alignItems: 'center',
    borderColor: colors.outline,
    borderRadius: 3,
    borderStyle: 'dashed',
    borderWidth: 1,
    height: 43,
    justifyContent: 'center',
    width: 64,
  },
  placeholder: {flex: 1},
}));

export default PostcardField;

import React from 'react';
import CardSegment from '../../components/lists/CardSegment';
import type {SectionRowProps} from '../../components/lists/SectionedList';
import SwipeActions from '../../components/lists/SwipeActions';
import OccasionListItem from '../../components/records/OccasionListItem';
import {formatEnumLabel} from '../../domain/labels';
import type {Occasion} from '../../domain/schemas';
import {formatTemperature} from '../../domain/temperature';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {deleteOccasion} from '../../store/recordThunks';
import {selectPostcardById, selectTempUnit} from '../../store/selectors';
import {joinParts} from '../../utils/text';

const OccasionRow: React.FC<SectionRowProps<Occasion>> = ({
  item: occasion,
  ...position
}) => {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const unit = useAppSelector(selectTempUnit);
  const postcard = useAppSelector(state =>
    selectPostcardById(state, occasion.postcardId),
  );
  const {id, mood, location, temperatureC} = occasion;

  return (
    <CardSegment {...position}>
      <SwipeActions
        onDuplicate={() =>
          navigation.navigate('OccasionForm', {duplicateId: id})
        }
        onDelete={() => dispatch(deleteOccasion(occasion))}>
        <OccasionListItem
          occasion={occasion}
          title={postcard?.name ?? ''}
          details={joinParts(
            formatEnumLabel(mood),
            location,
            temperatureC !== undefined && formatTemperature(temperatureC, unit),
          )}
          badgeCaption="weekday"
          onPress={() => navigation.navigate('OccasionForm', {editId: id})}
        />
      </SwipeActions>
    </CardSegment>
  );
};

export default React.memo(OccasionRow);

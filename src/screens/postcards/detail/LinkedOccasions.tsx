import React from 'react';
import OccasionListItem from '../../../components/records/OccasionListItem';
import {getYear} from '../../../domain/dates';
import {OCCASION_STATES} from '../../../domain/enums';
import {formatEnumLabel} from '../../../domain/labels';
import {formatTemperature} from '../../../domain/temperature';
import {useAppSelector} from '../../../hooks/store';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {selectOccasions, selectTempUnit} from '../../../store/selectors';
import {joinParts} from '../../../utils/text';
import LinkedEntries from './LinkedEntries';

interface LinkedOccasionsProps {
  postcardId: string;
}

const LinkedOccasions: React.FC<LinkedOccasionsProps> = ({postcardId}) => {
  const navigation = useRootNavigation();
  const occasions = useAppSelector(selectOccasions);
  const unit = useAppSelector(selectTempUnit);

  return (
    <LinkedEntries
      title="Occasions"
      postcardId={postcardId}
      allEntries={occasions}
      categories={OCCASION_STATES}
      getCategory={occasion => occasion.state}
      renderEntry={occasion => (
        <OccasionListItem
          occasion={occasion}
          title={occasion.location || 'No place noted'}
          details={joinParts(
            String(getYear(occasion.at)),
            formatEnumLabel(occasion.mood),
            occasion.temperatureC !== undefined &&
              formatTemperature(occasion.temperatureC, unit),
          )}
          badgeCaption="month"
          onPress={() =>
            navigation.navigate('OccasionForm', {editId: occasion.id})
          }
        />
      )}
      onSeeAll={() => navigation.navigate('OccasionList', {postcardId})}
    />
  );
};

export default LinkedOccasions;

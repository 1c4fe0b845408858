import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import PostcardSummary from '../../components/records/PostcardSummary';
import TitledCard from '../../components/TitledCard';
import type {ImportPlan} from '../../domain/import/planImport';
import {useAppSelector} from '../../hooks/store';
import {selectSettings} from '../../store/selectors';
import {formatInteger} from '../../utils/numbers';
import {joinParts} from '../../utils/text';

const PREVIEW_COUNT = 3;

const describeExistingNames = (count: number): string | undefined => {
  if (count === 0) {
    return undefined;
  }
  return count === 1
    ? '1 row has a name that is already in your drawer. It is added as a separate card.'
    : `${formatInteger(count)} rows have names that are already in your drawer. They are added as separate cards.`;
};

interface ImportPreviewCardProps {
  plan: ImportPlan;
}

const ImportPreviewCard: React.FC<ImportPreviewCardProps> = ({plan}) => {
  const {nextCatalogueNo} = useAppSelector(selectSettings);
  return (
    <TitledCard
      title="The first cards"
      caption={describeExistingNames(plan.existingNameCount)}>
      {plan.postcards.slice(0, PREVIEW_COUNT).map((postcard, index) => (
        <View key={index} style={styles.postcard}>
          <PostcardSummary
            isDetailed
            postcard={{...postcard, catalogueNo: nextCatalogueNo + index}}
          />
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {joinParts(
              `Kept since ${postcard.keptSinceYear}`,
              ...postcard.note.split('\n'),
            )}
          </AppText>
        </View>
      ))}
    </TitledCard>
  );
};

const styles = StyleSheet.create({
  postcard: {gap: 6, marginBottom: 4},
});

export default ImportPreviewCard;

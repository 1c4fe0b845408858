import {Card} from '@rneui/themed';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import AirmailStripe from '../../components/artwork/AirmailStripe';
import FigureRow from '../../components/FigureRow';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import type {ImportPlan} from '../../domain/import/planImport';
import type {SpreadsheetFile} from '../../services/pickSpreadsheet';
import {formatInteger} from '../../utils/numbers';
import {formatCount, joinParts} from '../../utils/text';

const formatFigure = (count?: number) =>
  count === undefined ? '—' : formatInteger(count);

interface FileCardProps {
  file: SpreadsheetFile;
  plan: ImportPlan | null;
  onHeaderChange: (hasHeader: boolean) => void;
  onRemove: () => void;
}

const FileCard: React.FC<FileCardProps> = ({
  file,
  plan,
  onHeaderChange,
  onRemove,
}) => {
  const {rows, headerRowNumber} = file.spreadsheet;
  const hasHeader = headerRowNumber !== undefined;
  return (
    <Card containerStyle={styles.card}>
      <AirmailStripe edge="top" />
      <View style={styles.file}>
        <Icon name="file-table-outline" size={28} color="textSecondary" />
        <View style={styles.text}>
          <AppText variant="subtitle" numberOfLines={2}>
            {file.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinParts(
              formatCount(rows.length, 'row'),
              hasHeader ? `headings in row ${headerRowNumber}` : 'no headings',
            )}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label="Choose another file"
          color="textSecondary"
          onPress={onRemove}
        />
      </View>
      <FigureRow
        figures={[
          {value: formatFigure(plan?.postcards.length), label: 'to add'},
          {value: formatFigure(plan?.adjustedCount), label: 'adjusted'},
          {value: formatFigure(plan?.skippedCount), label: 'skipped'},
        ]}
      />
      <ActionButton
        type="clear"
        title={
          hasHeader
            ? 'Treat the headings as a card'
            : 'Use the top row as headings'
        }
        containerStyle={styles.headerButton}
        onPress={() => onHeaderChange(!hasHeader)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  file: {alignItems: 'center', flexDirection: 'row', gap: 10, marginRight: -10},
  text: {flex: 1},
  headerButton: {marginBottom: -12, marginTop: -8},
});

export default FileCard;

import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import AppText from '../../../components/AppText';
import PostcardSwatch, {
  type SwatchPostcard,
} from '../../../components/artwork/PostcardSwatch';
import Sheet from '../../../components/layout/Sheet';
import Touchable from '../../../components/Touchable';
import {ILLUSTRATIONS, type Illustration} from '../../../domain/enums';
import {formatEnumLabel} from '../../../domain/labels';
import {getIllustration} from '../../../domain/records';
import {TRANSPARENT} from '../../../theme/colors';
import {CARD_RADIUS} from '../../../theme/metrics';

interface IllustrationSheetProps {
  postcard: SwatchPostcard;
  onSelect: (illustration: Illustration) => void;
  onClose: () => void;
}

const IllustrationSheet: React.FC<IllustrationSheetProps> = ({
  postcard,
  onSelect,
  onClose,
}) => {
  const styles = useStyles();
  const selectedIllustration = getIllustration(postcard);

  const handleSelect = (illustration: Illustration) => {
    onSelect(illustration);
    onClose();
  };

  return (
    <Sheet title="Picture" onClose={onClose}>
      <View role="radiogroup" aria-label="Picture" style={styles.grid}>
        {ILLUSTRATIONS.map(illustration => (
          <Touchable
            key={illustration}
            role="radio"
            aria-label={formatEnumLabel(illustration)}
            aria-checked={illustration === selectedIllustration}
            style={[
              styles.option,
              illustration === selectedIllustration && styles.selected,
            ]}
            onPress={() => handleSelect(illustration)}>
            <PostcardSwatch
              postcard={{...postcard, illustration}}
              width={120}
              borderWidth={4}
            />
            <AppText variant="label" color="textSecondary">
              {formatEnumLabel(illustration)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
};

const useStyles = makeStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  option: {
    alignItems: 'center',
    borderColor: TRANSPARENT,
    borderRadius: CARD_RADIUS,
    borderWidth: 2,
    gap: 8,
    paddingBottom: 8,
    paddingTop: 12,
    width: '50%',
  },
  selected: {backgroundColor: colors.background, borderColor: colors.link},
}));

export default IllustrationSheet;

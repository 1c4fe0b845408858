import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import ActionButton from '../../components/ActionButton';
import ErrorMessage from '../../components/ErrorMessage';
import {useWaitForTask} from '../../context/BusyContext';
import {useAppDispatch} from '../../hooks/store';
import {useExport} from '../../hooks/useExport';
import {saveDrawer} from '../../store/storageThunks';
import {CARD_GAP, SCREEN_MARGIN} from '../../theme/metrics';
import {getCardStyle} from '../../theme/surfaces';

const SaveFailureBanner: React.FC = () => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const waitForTask = useWaitForTask();
  const {shareBackup} = useExport();

  return (
    <View style={styles.banner}>
      <ErrorMessage message="Your latest changes are not saved. Keep Deckle open and free some space on the phone." />
      <View style={styles.actions}>
        <ActionButton type="clear" title="Export JSON" onPress={shareBackup} />
        <ActionButton
          type="clear"
          title="Retry"
          onPress={() =>
            waitForTask('Saving your drawer…', dispatch(saveDrawer()))
          }
        />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  banner: {
    ...getCardStyle(colors),
    borderColor: colors.red,
    marginBottom: CARD_GAP,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 12,
    paddingTop: 12,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -10,
  },
}));

export default SaveFailureBanner;

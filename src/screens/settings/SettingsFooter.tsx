import React from 'react';
import {StyleSheet, View} from 'react-native';
import {version} from '../../../package.json';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';

const SettingsFooter: React.FC = () => (
  <>
    <View style={styles.privacy}>
      <Icon name="lock-outline" color="textSecondary" />
      <View style={styles.text}>
        <AppText role="heading" variant="subtitle">
          Only on this phone
        </AppText>
        <AppText variant="caption" color="textSecondary">
          No account, no network, no tracking. Your drawer leaves this phone
          only when you export it. It is left out of iCloud and Android backups,
          so an export is your only backup.
        </AppText>
      </View>
    </View>
    <AppText
      variant="label"
      color="textSecondary"
      style={styles.version}>{`Deckle ${version}`}</AppText>
  </>
);

const styles = StyleSheet.create({
  privacy: {flexDirection: 'row', gap: 12, marginTop: 10, paddingHorizontal: 4},
  text: {flex: 1},
  version: {marginTop: 16, textAlign: 'center'},
});

export default SettingsFooter;

import { StyleSheet, View } from 'react-native';

import { hasAccess } from '@dispensary/domain';

import { Group, Icon, Text, Touchable } from '@/components';
import { useUser } from '@/data';
import { navigate } from '@/navigation';
import { space } from '@/theme';

const shortcuts = [
  { screen: 'Import', icon: 'import', access: 'manager' },
  { screen: 'Records', icon: 'records', access: 'manager' },
  { screen: 'Insights', icon: 'insights', access: 'manager' },
  { screen: 'Admin', icon: 'admin', access: 'admin' },
  { screen: 'Settings', icon: 'settings', access: 'member' },
] as const;

/** The tiles that have no count, in one strip. */
export function Shortcuts() {
  const user = useUser();
  return (
    <View style={styles.underTiles}>
      <Group>
        <View style={styles.strip}>
          {shortcuts
            .filter(({ access }) => hasAccess(user, access))
            .map(({ screen, icon }) => (
              <Touchable
                key={screen}
                onPress={() => navigate(screen)}
                style={styles.tile}
              >
                <Icon name={icon} tone="accent" size={24} />
                <Text variant="caption">{screen}</Text>
              </Touchable>
            ))}
        </View>
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  underTiles: { marginTop: -space.md },
  strip: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    minWidth: 56,
    paddingVertical: space.md,
  },
});

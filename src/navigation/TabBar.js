import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import TabBarItem from './TabBarItem';

export default function TabBar({ state, descriptors, navigation, insets }) {
  function handlePress(route) {
    // useScrollToTop listens for this event.
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });

    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;

        return (
          <TabBarItem
            key={route.key}
            label={title}
            icon={icon}
            isSelected={index === state.index}
            onPress={() => handlePress(route)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});

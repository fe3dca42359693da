import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {unansweredCount} from '../../live/alertBoard';
import {useFieldStore} from '../../live/fieldStore';
import {colors, fonts, radii, shadow, space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';

const TABS = [
  {screen: 'LiveMap', label: 'Map', icon: 'map'},
  {screen: 'Participants', label: 'Participants', icon: 'users'},
  {screen: 'Alerts', label: 'Alerts', icon: 'bell'},
  {screen: 'Events', label: 'Events', icon: 'calendar'},
] as const;

export type Tab = (typeof TABS)[number]['screen'];

/** Every screen that is not a tab's own is one of the organiser's, under Events. */
export const tabOf = (screenName: string): Tab =>
  screenName === 'ParticipantDetail'
    ? 'Participants'
    : (TABS.find(({screen}) => screen === screenName)?.screen ?? 'Events');

/** Four labels must fit side by side on the narrowest phone. */
const LARGEST_TEXT = 1.15;

type TabBarProps = {
  current: Tab;
  /** Labels go beside their icons, in a wide screen's header. */
  inline?: boolean;
};

const TabBar = ({current, inline}: TabBarProps): ReactElement => {
  const navigation = useNavigation();
  const board = useFieldStore(state => state.board);
  const unanswered = board ? unansweredCount(board) : 0;

  return (
    <View role="navigation" aria-label="Committee">
      <View role="tablist" style={[styles.bar, !inline && styles.floating]}>
        {TABS.map(({screen, label, icon}) => {
          const chosen = screen === current;
          const count = screen === 'Alerts' ? unanswered : 0;
          const color = chosen ? colors.navy : colors.body;
          return (
            <Tappable
              key={screen}
              role="tab"
              aria-selected={chosen}
              aria-label={count > 0 ? `${label}, ${count} open` : label}
              onPress={() =>
                navigation.navigate(screen, undefined, {pop: true})
              }
              style={[styles.tab, inline ? styles.inline : styles.stacked]}>
              <View style={[styles.disc, chosen && styles.chosenDisc]}>
                <Icon name={icon} size={18} color={color} />
                {count > 0 && (
                  <View style={styles.count}>
                    <AppText
                      variant="label"
                      color={colors.white}
                      allowFontScaling={false}>
                      {count > 99 ? '99+' : count}
                    </AppText>
                  </View>
                )}
              </View>
              <AppText
                variant={inline ? 'strong' : 'label'}
                color={color}
                maxFontSizeMultiplier={LARGEST_TEXT}
                style={chosen && styles.chosenLabel}>
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.tabBar,
    ...shadow,
  },
  floating: {margin: 10, marginTop: space.xs, paddingVertical: space.xs},
  tab: {alignItems: 'center', justifyContent: 'center'},
  stacked: {flex: 1},
  inline: {
    flexDirection: 'row',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: 6,
  },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  chosenDisc: {backgroundColor: colors.white},
  chosenLabel: {fontFamily: fonts.bold},
  count: {
    position: 'absolute',
    top: -2,
    right: -6,
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});

export default TabBar;

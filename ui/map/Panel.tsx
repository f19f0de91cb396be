// The card at the bottom of the map that holds a list. Its handle makes it taller or shorter.
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { radius, space, themedStyles } from '../../theme';
import { Divider } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { CHROME_TEXT_SCALE, Tile } from './Tile';

const SHORT_SHARE_OF_SCREEN = 0.38;
const SWIPE_POINTS = 16;
/** A list in a new order starts from its top, where the worst weather is. */
const FROM_THE_TOP = { disabled: true };

export interface PanelFrame {
  /** It opens as tall as there is room for. */
  tall: boolean;
  onClose?(): void;
}

interface PanelProps<Item> extends PanelFrame {
  title: string;
  subtitle: string;
  action?: ReactNode;
  items: readonly Item[];
  renderItem: ListRenderItem<Item>;
  above?: ReactElement;
  below?: ReactElement;
  testID: string;
}

export function Panel<Item>({
  title,
  subtitle,
  action,
  items,
  renderItem,
  above,
  below,
  testID,
  ...frame
}: PanelProps<Item>): ReactElement {
  const styles = useStyles();
  const [tall, setTall] = useState(frame.tall);
  const height = useWindowDimensions().height * (tall ? 1 : SHORT_SHARE_OF_SCREEN);
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY([-SWIPE_POINTS, SWIPE_POINTS])
        .onEnd(({ translationY, velocityY }) => setTall((translationY || velocityY) < 0)),
    [],
  );
  return (
    <Tile card testID={testID} style={{ height }} onAccessibilityEscape={frame.onClose}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text variant="headline" role="heading" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
                {title}
              </Text>
              <Text variant="small" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
                {subtitle}
              </Text>
            </View>
            {action}
            <IconButton
              icon={tall ? CaretDownIcon : CaretUpIcon}
              label={tall ? 'Show less of the list' : 'Show more of the list'}
              onPress={() => setTall(!tall)}
            />
            {frame.onClose && <IconButton icon={XIcon} label="Close the list" onPress={frame.onClose} />}
          </View>
        </View>
      </GestureDetector>
      <Divider />
      <FlashList
        data={items}
        renderItem={renderItem}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={above}
        ListFooterComponent={below}
        maintainVisibleContentPosition={FROM_THE_TOP}
      />
    </Tile>
  );
}

const useStyles = themedStyles((colors) => ({
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginTop: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingBottom: space.sm,
  },
  titles: { flex: 1 },
}));

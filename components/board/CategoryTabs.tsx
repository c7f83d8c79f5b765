import { type ComponentRef, type ReactElement, useEffect, useRef } from "react";
import { type LayoutRectangle, ScrollView, StyleSheet, View } from "react-native";

import { SteadyButton } from "@/components/touch/SteadyButton";
import { Chip } from "@/components/ui/Chip";
import { palette } from "@/constants/theme";
import { clamp, type Point } from "@/lib/model/geometry";
import { useBoard } from "@/stores/board";
import { openCategory, useView } from "@/stores/view";

const ALL = { id: null, name: "All", icon: "apps", color: palette.charcoal } as const;

/** A swipe moves the row by this much of its width, so that a tab stays in sight. */
const SWIPE_SHARE = 0.7;

export function CategoryTabs(): ReactElement {
  const categories = useBoard((board) => board.categories);
  const openId = useView((view) => view.categoryId);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const row = useRef({
    offset: 0,
    width: 0,
    contentWidth: 0,
    tabs: new Map<string | null, LayoutRectangle>(),
  });

  function scrollTo(wanted: number): void {
    const x = clamp(wanted, 0, Math.max(0, row.current.contentWidth - row.current.width));
    row.current.offset = x;
    scroller.current?.scrollTo({ x });
  }

  // Centring the open tab shows its neighbours, so every tab can be reached by taps alone.
  useEffect(() => {
    const tab = row.current.tabs.get(openId);
    if (tab) scrollTo(tab.x + (tab.width - row.current.width) / 2);
  }, [openId]);

  const swipe = ({ x }: Point): void =>
    scrollTo(row.current.offset - Math.sign(x) * row.current.width * SWIPE_SHARE);

  return (
    // Its own scrolling would swallow a tap that drifts.
    <ScrollView
      ref={scroller}
      horizontal
      scrollEnabled={false}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => (row.current.width = nativeEvent.layout.width)}
      onContentSizeChange={(width) => (row.current.contentWidth = width)}
    >
      <View role="tablist" style={styles.tabs}>
        {[ALL, ...categories].map(({ id, ...look }) => (
          <View
            key={id}
            onLayout={({ nativeEvent }) => row.current.tabs.set(id, nativeEvent.layout)}
          >
            <SteadyButton
              role="tab"
              name={look.name}
              aria-selected={id === openId}
              onPress={() => openCategory(id)}
              touch={{ swipeWidth: 0, swipe }}
            >
              <Chip name={look.name} icon={look.icon} color={look.color} selected={id === openId} />
            </SteadyButton>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ tabs: { flexDirection: "row", gap: 6 } });

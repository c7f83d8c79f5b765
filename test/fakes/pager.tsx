// react-native-pager-view. It mounts every child, and iOS does not check the page it is given.
import { Children, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { Platform, View } from "react-native";

const FRAME_MS = 16;

export default function PagerView({ ref, initialPage, onPageSelected, children }) {
  const [page, setPage] = useState(initialPage);
  // Android drops a command that comes before the frame that mounts its pages.
  const listening = useRef(Platform.OS === "ios");
  const goTo = (next) => listening.current && setPage(next);
  useImperativeHandle(ref, () => ({ setPage: goTo, setPageWithoutAnimation: goTo }));
  const report = useEffectEvent(() => {
    listening.current = true;
    onPageSelected?.({ nativeEvent: { position: page } });
  });
  useEffect(() => {
    const frame = setTimeout(report, FRAME_MS);
    return () => clearTimeout(frame);
  }, [page]);
  if (page < 0 || page >= Children.count(children)) throw new Error(`There is no page ${page}`);
  return Children.map(children, (child, index) => (
    <View aria-hidden={index !== page}>{child}</View>
  ));
}

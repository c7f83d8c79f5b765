// react-native-pager-view. It mounts every child, and iOS does not check the page it is given.
import { Children, useImperativeHandle, useState } from "react";
import { View } from "react-native";

export default function PagerView({ ref, initialPage, children }) {
  const [page, setPage] = useState(initialPage);
  useImperativeHandle(ref, () => ({ setPage, setPageWithoutAnimation: setPage }));
  if (page < 0 || page >= Children.count(children)) throw new Error(`There is no page ${page}`);
  return Children.map(children, (child, index) => (
    <View aria-hidden={index !== page}>{child}</View>
  ));
}

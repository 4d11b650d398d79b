import { StyleSheet, View, ScrollView } from 'react-native';
import { WINDOW_SIZE } from '../phone';

const CONTENT_HEIGHT = 60;

/** Jest has no layout engine: a view has its fixed size, fills the window, or is one row high. */
function estimateLayout(style) {
  const { width, height, flex, top, bottom } = StyleSheet.flatten(style) ?? {};
  const fillsParent = flex > 0 || height === '100%' || (top !== undefined && bottom !== undefined);
  const defaultHeight = fillsParent ? WINDOW_SIZE.height : CONTENT_HEIGHT;
  return {
    x: 0,
    y: 0,
    width: typeof width === 'number' ? width : WINDOW_SIZE.width,
    height: typeof height === 'number' ? height : defaultHeight,
  };
}

function reportLayout({ style, onLayout, onContentSizeChange }) {
  onLayout?.({ nativeEvent: { layout: estimateLayout(style) }, persist() {} });
  onContentSizeChange?.(WINDOW_SIZE.width, WINDOW_SIZE.height / 2);
}

for (const MockComponent of [View, ScrollView]) {
  MockComponent.prototype.componentDidMount = function () {
    if (this.props.onLayout || this.props.onContentSizeChange) {
      // The callback runs after the ancestors' layout effects, as a native layout event does.
      this.forceUpdate(() => reportLayout(this.props));
    }
  };
}

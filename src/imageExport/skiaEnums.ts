import type {
  BlendMode,
  ClipOp,
  FillType,
  FontWeight,
  ImageFormat,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

// Importing the enums' values would install the native module. Their types check these numbers.
export const BLEND_MODE_DST_IN: BlendMode.DstIn = 6;
export const CLIP_OP_INTERSECT: ClipOp.Intersect = 1;
export const FILL_TYPE_EVEN_ODD: FillType.EvenOdd = 1;
export const FONT_WEIGHT_NORMAL: FontWeight.Normal = 400;
export const FONT_WEIGHT_SEMI_BOLD: FontWeight.SemiBold = 600;
export const IMAGE_FORMAT_JPEG: ImageFormat.JPEG = 3;
export const IMAGE_FORMAT_PNG: ImageFormat.PNG = 4;
export const PAINT_STYLE_STROKE: PaintStyle.Stroke = 1;
export const STROKE_CAP_ROUND: StrokeCap.Round = 1;
export const STROKE_JOIN_ROUND: StrokeJoin.Round = 1;
export const TILE_MODE_CLAMP: TileMode.Clamp = 0;

import type {
  SkParagraph,
  SkParagraphBuilder,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import type { Graphics } from '../services/graphics';
import type { MapFont, TextLayer } from '../theme/mapFeatures/drawing';
import { FONT_WEIGHT_NORMAL, FONT_WEIGHT_SEMI_BOLD } from './skiaEnums';
import { createPaint, withDisposable, type Painter } from './skiaObjects';

const FONT_WEIGHTS = { regular: FONT_WEIGHT_NORMAL, semiBold: FONT_WEIGHT_SEMI_BOLD };
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };
const UNLIMITED_WIDTH = 10_000;

interface TextLine {
  text: string;
  font: MapFont;
  strokeWidth?: number;
  /** A longer text ends in an ellipsis. */
  maxWidth?: number;
}

/** The native builder has no `dispose`, so one is reused. It also holds the font cache. */
const paragraphBuilders = new WeakMap<SkTypefaceFontProvider, SkParagraphBuilder>();

export function measureTextWidth(graphics: Graphics, line: TextLine): number {
  return withParagraph(graphics, line, (paragraph) => paragraph.getLongestLine());
}

export function drawText(
  painter: Painter,
  line: TextLine & Pick<TextLayer, 'position' | 'anchor'>,
): void {
  withParagraph(painter, line, (paragraph) => {
    const baseline = paragraph.getLineMetrics()[0]?.baseline ?? 0;
    const x = line.position.x - paragraph.getLongestLine() * ANCHOR_FRACTIONS[line.anchor];
    paragraph.paint(painter.canvas, x, line.position.y - baseline);
  });
}

function withParagraph<Result>(
  graphics: Graphics,
  { text, font, strokeWidth, maxWidth = UNLIMITED_WIDTH }: TextLine,
  callback: (paragraph: SkParagraph) => Result,
): Result {
  const { skia, fontProvider } = graphics;
  const builder = getParagraphBuilder(graphics);
  const style = {
    fontFamilies: Array.from({ length: fontProvider.countFamilies() }, (_, index) =>
      fontProvider.getFamilyName(index),
    ),
    fontSize: font.size,
    fontStyle: { weight: FONT_WEIGHTS[font.weight] },
    color: skia.Color(font.color),
  };
  builder.reset();
  if (strokeWidth === undefined) {
    builder.pushStyle(style);
  } else {
    withDisposable(createPaint(skia, font.color, strokeWidth), 'Paint', (paint) =>
      builder.pushStyle(style, paint),
    );
  }
  return withDisposable(builder.addText(text).build(), 'ParagraphBuilder.build', (paragraph) => {
    paragraph.layout(maxWidth);
    return callback(paragraph);
  });
}

function getParagraphBuilder({ skia, fontProvider }: Graphics): SkParagraphBuilder {
  let builder = paragraphBuilders.get(fontProvider);
  if (!builder) {
    builder = skia.ParagraphBuilder.Make(
      { maxLines: 1, ellipsis: '…', disableHinting: true },
      fontProvider,
    );
    paragraphBuilders.set(fontProvider, builder);
  }
  return builder;
}

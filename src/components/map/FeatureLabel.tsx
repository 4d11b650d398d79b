import { StyleSheet, Text, View } from 'react-native';
import { LABEL_LINE_HEIGHT, LABEL_STYLE, type LabelContent } from '../../theme/mapFeatures/label';
import { FONTS } from '../../theme/tokens';

export function FeatureLabel({ lines, size }: LabelContent) {
  return (
    <View style={[styles.frame, size]}>
      <View style={styles.label}>
        {lines.map(({ text, font }, index) => (
          <Text
            key={index}
            numberOfLines={1}
            // The marker bitmap has a fixed size.
            allowFontScaling={false}
            style={[
              styles.line,
              { fontFamily: FONTS[font.weight], fontSize: font.size, color: font.color },
            ]}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
  label: { ...LABEL_STYLE, maxWidth: '100%' },
  line: { lineHeight: LABEL_LINE_HEIGHT, textAlign: 'center', includeFontPadding: false },
});

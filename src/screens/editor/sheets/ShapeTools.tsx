import Pentagon from 'lucide-react-native/icons/pentagon';
import Scissors from 'lucide-react-native/icons/scissors';
import SquareSplitHorizontal from 'lucide-react-native/icons/square-split-horizontal';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { computeEllipsoidArea } from '../../../geometry/area';
import { getShapeName } from '../../../i18n/featureNames';
import { useFormatter } from '../../../i18n/useFormatter';
import type { Shape } from '../../../model/shape';
import { useEditor } from '../../../stores/editor/editorContext';
import { closePolyline } from '../../../stores/editor/featureActions';
import { startCutOut, startSplit } from '../../../stores/editor/toolActions';
import { SIZES, SPACING } from '../../../theme/tokens';
import { useAreaUnit } from '../tools/useAreaUnit';

function EllipsoidArea({ shape }: { shape: Shape }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const unit = useAreaUnit(shape);
  const { points, holes } = shape;
  const areaM2 = useMemo(() => computeEllipsoidArea(points, holes), [points, holes]);
  return (
    <View accessible>
      <View style={styles.valueRow}>
        <Text variant="control">{t('editor.tools.ellipsoidArea')}</Text>
        <Text variant="control">{formatter.formatQuantity({ baseValue: areaM2, unit })}</Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {t('editor.tools.ellipsoidExplanation')}
      </Text>
    </View>
  );
}

export function ShapeTools({ shape }: { shape: Shape }) {
  const { t } = useTranslation();
  const editor = useEditor();
  return shape.kind === 'polygon' ? (
    <View style={styles.tools}>
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          icon={Scissors}
          label={t('editor.tools.cutOut')}
          onPress={() => startCutOut(editor, shape)}
          style={styles.button}
        />
        <Button
          variant="tonal"
          icon={SquareSplitHorizontal}
          label={t('editor.tools.split')}
          onPress={() => startSplit(editor, { ...shape, name: getShapeName(shape, t) })}
          style={styles.button}
        />
      </View>
      <EllipsoidArea shape={shape} />
    </View>
  ) : (
    <View style={styles.tools}>
      <Button
        variant="tonal"
        icon={Pentagon}
        label={t('editor.tools.closeLine')}
        onPress={() => closePolyline(editor, shape)}
        style={styles.button}
      />
      <Text variant="caption" color="textSecondary">
        {t('editor.tools.closeLineExplanation')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: SPACING.md, paddingTop: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingBottom: 2,
  },
});

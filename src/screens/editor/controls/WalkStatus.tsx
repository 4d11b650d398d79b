import Pause from 'lucide-react-native/icons/pause';
import RouteOff from 'lucide-react-native/icons/route-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDraftGaps } from '../../../editor/draft';
import { isFixUsable, SIGNAL_TIMEOUT_MS } from '../../../editor/gpsTrack';
import { computePathLength } from '../../../geometry/length';
import { useFormatter } from '../../../i18n/useFormatter';
import { convertToUnit } from '../../../model/units';
import type { LocationFix } from '../../../services/location';
import { useEditorState } from '../../../stores/editor/editorContext';
import { useSettings } from '../../../stores/settingsStore';
import { StatusPill } from './StatusPill';

/** Returns the latest fix, or null when none has arrived for a while. */
function useFreshFix(): LocationFix | null {
  const fix = useEditorState((state) => state.locationFix);
  const [expiredFix, setExpiredFix] = useState<LocationFix | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setExpiredFix(fix), SIGNAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [fix]);
  return fix === expiredFix ? null : fix;
}

function useShortLengthFormat(): (lengthM: number) => string {
  const formatter = useFormatter();
  const unit = useSettings(({ lengthUnit }) =>
    lengthUnit === 'ft' || lengthUnit === 'mi' ? 'ft' : 'm',
  );
  return (lengthM) =>
    `${formatter.formatInteger(convertToUnit(lengthM, unit))} ${formatter.getUnitSymbol(unit)}`;
}

function SignalStatus() {
  const { t } = useTranslation();
  const formatLength = useShortLengthFormat();
  const fix = useFreshFix();
  const message = fix
    ? t(isFixUsable(fix) ? 'editor.walk.accuracy' : 'editor.walk.weakSignal', {
        distance: formatLength(fix.accuracyM),
      })
    : t('editor.walk.searching');
  return <StatusPill icon={SatelliteDish} message={message} />;
}

export function WalkStatus() {
  const { t } = useTranslation();
  const formatLength = useShortLengthFormat();
  const status = useEditorState(({ walkStatus, sheet, tool }) =>
    sheet || tool ? null : walkStatus,
  );
  const isWalkChosen = useEditorState((state) => state.inputMethod === 'gpsTrack');
  const draft = useEditorState((state) => state.draft);
  const gaps = draft ? getDraftGaps(draft) : [];
  const gapLengthM = gaps.reduce((sum, gap) => sum + computePathLength(gap), 0);
  return (
    <>
      {status === 'recording' && <SignalStatus />}
      {status === 'paused' && isWalkChosen && (
        <StatusPill icon={Pause} message={t('editor.walk.paused')} />
      )}
      {status && gaps.length > 0 && (
        <StatusPill
          icon={RouteOff}
          message={t('editor.walk.gap', { distance: formatLength(gapLengthM) })}
        />
      )}
    </>
  );
}

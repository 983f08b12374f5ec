import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';
import { Notice, PillButton } from '../../components/kit';
import { useServerConfig } from '../../hooks/server/useServerConfig';
import { CaptureFrame } from '../../templates/CaptureFrame';
import { viewfinder } from '../../theme/palette';

const chevronsAt = (y) =>
  Array.from({ length: 22 }, (_, index) => `M${12 + index * 4.95} ${y}l-3 1.8 3 1.8`).join('');

// A data page is 125 by 88 mm. The sketch shows where its portrait and its two code lines go.
const GUIDE = {
  width: '92%',
  aspectRatio: 125 / 88,
  drawing: (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 125 88" fill="none" opacity={0.55}>
      <Rect x={7} y={18} width={31} height={41} rx={2} stroke={viewfinder.ink} strokeWidth={0.6} />
      <Path d={chevronsAt(71) + chevronsAt(78)} stroke={viewfinder.ink} strokeWidth={0.6} />
    </Svg>
  ),
};

function Refusal({ code }) {
  const { t } = useTranslation();
  const words =
    code === 'unreadableImage'
      ? { text: t('common.errors.unreadableImage') }
      : { title: t(`scan.problems.${code}.title`), text: t(`scan.problems.${code}.text`) };
  return <Notice testID={`scan-problem-${code}`} tone="danger" {...words} />;
}

export function PassportCamera({ refusal, onPhoto, onSample, onType }) {
  const { t } = useTranslation();
  const { demo } = useServerConfig();
  return (
    <CaptureFrame
      testID="scan-camera"
      guide={GUIDE}
      hint={t('scan.hint')}
      busyText={t('scan.reading')}
      notice={refusal ? <Refusal code={refusal} /> : null}
      onPhoto={onPhoto}
    >
      <PillButton
        testID="scan-type"
        variant="ghost"
        icon="edit"
        label={t('scan.typeByHand')}
        onPress={onType}
      />
      {demo ? (
        <PillButton
          testID="scan-sample"
          variant="ghost"
          icon="passport"
          label={t('scan.sample')}
          onPress={onSample}
        />
      ) : null}
    </CaptureFrame>
  );
}

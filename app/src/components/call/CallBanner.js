import { useDispatch, useSelector } from 'react-redux';
import { UNKNOWN_COUNTRY_LABEL } from '../../config/countryLabels';
import { SERVICES } from '../../config/countryModel';
import { getPrimaryNumber } from '../../domain/emergencyNumbers';
import { useCallSheetCleanup } from '../../hooks/useCallSheetCleanup';
import { useIsCompact } from '../../hooks/useLayout';
import { callService } from '../../store/callThunks';
import { selectResolvedCountry } from '../../store/countrySlice';
import FontScaleLimit from '../common/FontScaleLimit';
import CallCard from './CallCard';

// A larger banner pushes the age groups off a small screen.
const MAX_FONT_SCALE = 1.5;

/** The call button of Setup. If `isPractice`, it asks before dialling. */
const CallBanner = ({ isPractice }) => {
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const { country } = useSelector(selectResolvedCountry);
  const number = getPrimaryNumber(country);
  const numberText = country ? `${country.name} ${number}` : `${UNKNOWN_COUNTRY_LABEL}, ${number}`;
  const advice = isCompact ? 'speaker\u00a0on' : 'speaker on, then\u00a0come\u00a0back';

  useCallSheetCleanup();

  return (
    <FontScaleLimit maxScale={MAX_FONT_SCALE}>
      <CallCard
        title="Call emergency now"
        subtitle={isPractice ? `A real emergency? ${numberText}` : `${numberText} · ${advice}`}
        onPress={() => dispatch(callService(SERVICES.ambulance, { isPractice }))}
      />
    </FontScaleLimit>
  );
};

export default CallBanner;

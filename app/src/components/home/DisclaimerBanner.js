import { useDispatch, useSelector } from 'react-redux';
import { DISCLAIMER } from '../../config/disclaimer';
import { RADII, SPACING } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { selectSettings, updateSettings } from '../../store/settingsSlice';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const DisclaimerBanner = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { appInfo } = useServices();
  const { bannerCollapsedVersion } = useSelector(selectSettings);
  const isExpanded = bannerCollapsedVersion !== appInfo.appVersion;

  const toggleBanner = () => dispatch(updateSettings({ bannerCollapsedVersion: isExpanded ? appInfo.appVersion : null }));

  return (
    <Touchable aria-expanded={isExpanded} style={styles.banner} onPress={toggleBanner}>
      <Icon name="info" size={20} color="warning" />
      <AppText variant="caption" style={styles.text}>
        <AppText variant="caption" weight="semiBold">
          {DISCLAIMER.headline}
        </AppText>
        {isExpanded && ` ${DISCLAIMER.text}`}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
    </Touchable>
  );
};

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.warningSoft,
  },
  text: { flex: 1, paddingTop: 1 },
}));

export default DisclaimerBanner;

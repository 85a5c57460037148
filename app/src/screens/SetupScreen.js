import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import CallBanner from '../components/call/CallBanner';
import PracticeCallSheet from '../components/call/PracticeCallSheet';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Notice from '../components/common/Notice';
import RowGroup from '../components/common/RowGroup';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFooter from '../components/common/ScreenFooter';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import SegmentedControl from '../components/common/SegmentedControl';
import SwitchRow from '../components/common/SwitchRow';
import AgeGroupPicker from '../components/setup/AgeGroupPicker';
import { RESCUER_OPTIONS } from '../config/sessionOptions';
import { SPACING } from '../config/theme';
import { describeRatio } from '../domain/session/cycles';
import { startSession } from '../store/live/liveThunks';

const SetupScreen = ({ route }) => {
  const dispatch = useDispatch();
  const isFromTraining = route.params?.isFromTraining ?? false;
  const [ageGroup, setAgeGroup] = useState(null);
  const [rescuers, setRescuers] = useState(1);
  const [isPractice, setIsPractice] = useState(isFromTraining);
  const [isConfirmingCall, setIsConfirmingCall] = useState(false);

  return (
    <ScreenFrame overlay={isConfirmingCall && <PracticeCallSheet onClose={() => setIsConfirmingCall(false)} />}>
      <ScreenHeader title={isPractice ? 'Practice setup' : 'Emergency'} />
      <ScreenBody>
        <CallBanner onRequestConfirmation={isPractice ? () => setIsConfirmingCall(true) : undefined} />
        <AppText role="heading" variant="heading" style={styles.heading}>
          Who needs help?
        </AppText>
        <AgeGroupPicker value={ageGroup} isDense={isFromTraining} onChange={setAgeGroup} />
        <View style={[styles.heading, styles.headingRow]}>
          <AppText role="heading" variant="heading">
            Rescuers
          </AppText>
          {ageGroup && (
            <AppText variant="caption" color="textMuted">
              {describeRatio({ ageGroup, rescuers })}
            </AppText>
          )}
        </View>
        <SegmentedControl label="Rescuers" options={RESCUER_OPTIONS} value={rescuers} onChange={setRescuers} />
        {isFromTraining && (
          <RowGroup>
            <SwitchRow icon="target" title="Practice" subtitle="Marked as practice in History" isOn={isPractice} onChange={setIsPractice} />
          </RowGroup>
        )}
      </ScreenBody>
      <ScreenFooter>
        {isPractice && <Notice tone="warning" message="Manikin or cushion only, never a person." />}
        <Button
          label="Continue"
          trailingIcon="arrow-right"
          isDisabled={ageGroup === null}
          onPress={() => dispatch(startSession({ ageGroup, rescuers, isPractice }))}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  headingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});

export default SetupScreen;

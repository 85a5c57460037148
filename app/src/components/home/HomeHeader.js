import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { showCallScript } from '../../store/callThunks';
import Button from '../common/Button';
import Logo from '../common/Logo';

const HomeHeader = () => {
  const dispatch = useDispatch();

  return (
    <View style={styles.header}>
      <Logo />
      <Button
        label="What to say"
        aria-label="What to say on the call"
        icon="phone-call"
        variant="link"
        size="inline"
        onPress={() => dispatch(showCallScript())}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});

export default HomeHeader;

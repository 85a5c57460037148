import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import ListRow from '../components/common/ListRow';
import RowGroup from '../components/common/RowGroup';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import SwitchRow from '../components/common/SwitchRow';
import AccountRow from '../components/settings/AccountRow';
import CountrySettings from '../components/settings/CountrySettings';
import OptionSheet from '../components/settings/OptionSheet';
import VersionLabel from '../components/settings/VersionLabel';
import VoiceSpeedRow from '../components/settings/VoiceSpeedRow';
import { GUIDELINE_OPTIONS } from '../config/guidelines';
import { INPUT_MODE_OPTIONS, VIEW_MODE_OPTIONS } from '../config/sessionOptions';
import { selectSettings, updateSettings } from '../store/settingsSlice';

const OPTION_SETTINGS = [
  { name: 'defaultInput', icon: 'gesture-tap', title: 'Default input', options: INPUT_MODE_OPTIONS },
  { name: 'defaultView', icon: 'activity', title: 'Default view', options: VIEW_MODE_OPTIONS },
  { name: 'guideline', icon: 'book-open', title: 'Guidelines', options: GUIDELINE_OPTIONS },
];

const SettingsScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const [editedSetting, setEditedSetting] = useState(null);

  const createSetter = (name) => (value) => dispatch(updateSettings({ [name]: value }));

  const renderOptionRow = (setting) => {
    const selectedOption = setting.options.find((option) => option.value === settings[setting.name]);
    return (
      <ListRow
        key={setting.name}
        icon={setting.icon}
        title={setting.title}
        value={selectedOption.label}
        onPress={() => setEditedSetting(setting)}
      />
    );
  };

  const optionSheet = editedSetting && (
    <OptionSheet
      title={editedSetting.title}
      options={editedSetting.options}
      value={settings[editedSetting.name]}
      onChange={createSetter(editedSetting.name)}
      onClose={() => setEditedSetting(null)}
    />
  );

  return (
    <ScreenFrame overlay={optionSheet}>
      <ScreenHeader title="Settings" />
      <ScreenBody>
        <RowGroup>
          <AccountRow />
        </RowGroup>
        <CountrySettings />
        <RowGroup title="During CPR">
          <SwitchRow icon="volume-2" title="Voice" isOn={settings.voiceOn} onChange={createSetter('voiceOn')} />
          <VoiceSpeedRow voiceRate={settings.voiceRate} onChange={createSetter('voiceRate')} />
          <SwitchRow icon="metronome" title="Metronome sound" isOn={settings.metronomeOn} onChange={createSetter('metronomeOn')} />
          {OPTION_SETTINGS.map(renderOptionRow)}
        </RowGroup>
        <RowGroup title="Privacy">
          <SwitchRow
            icon="shield"
            title="Share diagnostics"
            subtitle="Error codes, with no identity or location"
            isOn={settings.diagnosticsOn}
            onChange={createSetter('diagnosticsOn')}
          />
          <ListRow icon="info" title="About and disclaimer" onPress={() => navigation.navigate('Information')} />
        </RowGroup>
        <VersionLabel />
      </ScreenBody>
    </ScreenFrame>
  );
};

export default SettingsScreen;

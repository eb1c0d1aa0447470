import { useState } from 'react';
import { Button, ScrollView, Text } from 'react-native';
import { SUPPORTED_LANGUAGES } from '../../src/content/localeResources';
import { addDaysToKey, getDayKey } from '../../src/shared/lib/dayKey';
import { FAKE_AD_OUTCOMES } from '../fakes/createFakeRewardedAd';
import { SCENARIO_NAMES } from '../scenarios/scenarios';
import ChoiceField from './ChoiceField';

const CHOICES = {
  scenario: SCENARIO_NAMES,
  persist: ['true'],
  permission: ['undetermined', 'granted', 'denied'],
  ad: FAKE_AD_OUTCOMES,
  time: ['09:41', '23:59'],
  language: SUPPORTED_LANGUAGES,
};
const DAY_OFFSETS = [-30, -1, 0, 1, 2, 3, 30, 365];

export default function DevPanel({ initialOptions, onLaunch }) {
  const [options, setOptions] = useState(initialOptions);
  const dayKey = options.date ?? getDayKey(new Date());
  const dateChoices = DAY_OFFSETS.map((dayCount) => addDaysToKey(dayKey, dayCount));

  return (
    <ScrollView
      className="absolute inset-0 bg-background"
      contentContainerClassName="gap-4 px-margin py-16"
    >
      <Text className="text-title font-bold text-foreground">Dev panel</Text>
      <Button title="Relaunch with these options" onPress={() => onLaunch(options)} />
      {Object.entries({ date: dateChoices, ...CHOICES }).map(([name, choices]) => (
        <ChoiceField
          key={name}
          name={name}
          choices={choices}
          value={options[name]}
          onChange={(value) => setOptions({ ...options, [name]: value })}
        />
      ))}
    </ScrollView>
  );
}

// The map interface as a plain list of its markers, in a frame the size of a phone.
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { MapProps } from '../../state/services';

const FRAME = { width: 390, height: 844 };

export function ListMap({ ref, initialCamera, markers, onRest, onMarkerPress, onBackgroundPress }: MapProps) {
  const [camera, setCamera] = useState(initialCamera);
  const rest = useEffectEvent(onRest);
  useImperativeHandle(ref, () => ({ moveTo: setCamera }), []);
  useEffect(() => void rest({ ...camera, ...FRAME }), [camera]);

  return (
    <View testID="map">
      <Pressable role="button" aria-label="Map background" onPress={() => onBackgroundPress()} />
      {markers.map(({ icao, label, color, selected }) => (
        <Pressable
          key={icao}
          role="button"
          aria-selected={selected}
          testID={`marker-${icao}`}
          onPress={() => onMarkerPress(icao)}
        >
          <Text style={{ color }}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

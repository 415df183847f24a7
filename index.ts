import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { createElement, useEffect, useState } from 'react';
import { Text } from 'react-native';

registerRootComponent(function App() {
  const [text, setText] = useState('');
  useEffect(() => {
    void openDatabaseAsync('probe.db')
      .then((db) => db.getFirstAsync('select sqlite_version()'))
      .then((row) => setText(JSON.stringify(row)));
  }, []);
  return createElement(Text, null, text);
});

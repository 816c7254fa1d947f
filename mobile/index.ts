import './locales/polyfills';
import './components/shell/headStart';
import './services/pageGuard';
import 'expo-router/entry';
import './components/shell/firstScreen';

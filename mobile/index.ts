import './locales/polyfills';
import './services/pageGuard';
import 'expo-router/entry';
import './components/shell/firstScreen';

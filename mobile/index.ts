import './locales/polyfills';
import './services/pageGuard';
import 'expo-router/entry';

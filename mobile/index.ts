import './locales/polyfills';
import 'expo-router/entry';

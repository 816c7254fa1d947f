/** Every start shows these. As scripts of their own, each would wait for the one before it. */
import '@/app/_layout';
import '@/app/(tabs)/_layout';
import '@/app/(tabs)/index';

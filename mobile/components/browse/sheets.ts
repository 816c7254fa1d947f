import { CategorySheet } from '@/components/discover/CategorySheet';
import { DatesSheet } from '@/components/discover/DatesSheet';
import { WhySheet } from '@/components/discover/WhySheet';
import { DistanceSheet } from './DistanceSheet';

/** Reached only through `LazySheet`. */
export const sheets = { CategorySheet, DatesSheet, DistanceSheet, WhySheet };

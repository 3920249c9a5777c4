import {least} from 'd3-array';
import {z} from 'zod';

import {dateSchema} from './fields';
import {getDistanceM} from './geometry';
import {type Position, positionSchema} from './position';

export const launchSiteSchema = positionSchema.extend({
  id: z.string(),
  name: z.string(),
  waterId: z.string().nullable(),
  createdAt: dateSchema,
});

/** A named position on the bank, which the angler knows as a swim. */
export type LaunchSite = z.infer<typeof launchSiteSchema>;

/** A phone or a boat this near has arrived at a launch site. */
export const ARRIVAL_RADIUS_M = 40;
/** Covers the error of a phone's fix and the step from the bank to the water. */
const LAUNCH_SITE_RADIUS_M = 10;

/** A launch site without a water counts for any. */
export function isOfWater(site: LaunchSite, waterId: string | null): boolean {
  return site.waterId === null || site.waterId === waterId;
}

export function isAtLaunchSite(position: Position, site: LaunchSite): boolean {
  return getDistanceM(position, site) <= LAUNCH_SITE_RADIUS_M;
}

/** The one of `sites` that `position` has arrived at, unless `selectedSite` is about as near. */
export function findArrivalSite(
  position: Position,
  sites: readonly LaunchSite[],
  selectedSite: LaunchSite | null,
): LaunchSite | null {
  const nearest = least(sites, site => getDistanceM(position, site));
  const maxDistanceM = Math.min(
    ARRIVAL_RADIUS_M,
    selectedSite
      ? getDistanceM(position, selectedSite) - LAUNCH_SITE_RADIUS_M
      : Infinity,
  );
  return nearest && getDistanceM(position, nearest) <= maxDistanceM
    ? nearest
    : null;
}

/**
 * The app's one door to zod: every schema that a form checks is exported here, and only
 * `resolverFor` loads this file. Metro moves whatever two screens import into the scripts that
 * each first visit downloads, and zod is a sixth of those.
 */
export { zodResolver } from '@hookform/resolvers/zod';
export { availabilityInput } from '@debei/core/schemas/availability';
export { byUsername } from '@debei/core/schemas/friend';
export { groupLook } from '@debei/core/schemas/group';
export { names } from '@debei/core/schemas/user';
export { accountForms } from './accountForms';
export { importForm } from '@debei/core/schemas/imports';
export { offerFields, sourceSettings } from '@debei/core/schemas/sources';
export { eventForm } from './eventForm';
export { complaint } from '@debei/core/schemas/moderation';
export { cancellation } from '@debei/core/schemas/news';
export { placeForm } from './placeForm';

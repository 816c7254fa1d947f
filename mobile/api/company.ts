import type { MetPerson } from '@debei/core/schemas/friend';
import { api } from './base';
import { bareItems } from './paging';

const companyApi = api.injectEndpoints({
  endpoints: (build) => ({
    metPeople: build.query<MetPerson[], void>({
      query: () => '/friends/met',
      transformResponse: bareItems<MetPerson>,
      providesTags: ['Friends'],
      extraOptions: { quiet: true },
    }),
    passOver: build.mutation<void, string>({
      query: (id) => ({ url: `/friends/met/${id}`, method: 'DELETE' }),
      async onQueryStarted(id, { dispatch, queryFulfilled }) {
        const { undo } = dispatch(
          companyApi.util.updateQueryData('metPeople', undefined, (people) =>
            people.filter((person) => person.id !== id),
          ),
        );
        await queryFulfilled.catch(undo);
      },
    }),
  }),
});

export const { useMetPeopleQuery, usePassOverMutation } = companyApi;

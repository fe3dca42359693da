import {
  QueryClient,
  skipToken,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import type {
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult,
} from '@tanstack/react-query';
import type {AxiosInstance, AxiosResponse} from 'axios';
import {useStaffApi} from '../contexts/StaffApiContext';
import {statusOf} from './client';

// By default an offline browser would hold calls back without a word.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failures, error) =>
        failures < 1 && (statusOf(error) ?? 500) >= 500,
    },
    mutations: {networkMode: 'always'},
  },
});

/** Reads an API path, which is also the query's key. A null path reads nothing. */
export const useStaffQuery = <Answer>(
  path: string | null,
  options?: Omit<UseQueryOptions<Answer>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Answer> => {
  const api = useStaffApi();
  return useQuery({
    ...options,
    queryKey: [path],
    queryFn:
      path === null
        ? skipToken
        : async ({signal}) => (await api.get<Answer>(path, {signal})).data,
  });
};

/** Makes a change, then reads again whatever is on screen. */
export const useStaffAction = <Input = void, Answer = unknown>(
  call: (api: AxiosInstance, input: Input) => Promise<AxiosResponse<Answer>>,
): UseMutationResult<Answer, Error, Input> => {
  const api = useStaffApi();
  return useMutation({
    mutationFn: async (input: Input) => (await call(api, input)).data,
    onSuccess: () => queryClient.invalidateQueries(),
  });
};

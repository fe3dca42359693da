import {Agent} from 'node:http';
import axios from 'axios';
import type {AxiosInstance} from 'axios';

const httpAgent = new Agent({keepAlive: true, maxSockets: 64});

/** The demo's calls stay on loopback, whatever proxy the shell names. */
export const demoClient = (baseURL: string, token?: string): AxiosInstance =>
  axios.create({
    baseURL,
    httpAgent,
    proxy: false,
    maxRedirects: 0,
    headers: token ? {authorization: `Bearer ${token}`} : {},
  });

import { tasks } from 'expo-task-manager';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

const registered = new Set();

export const registerTaskAsync = async (name) => void registered.add(name);
export const unregisterTaskAsync = async (name) => void registered.delete(name);

/** As the system does now and then. Gives each task's result. */
export const wake = () => Promise.all([...registered].map((name) => tasks.get(name)()));

import { createFileSystem } from './fileSystem';

export function createDeviceServices() {
    return { fileSystem: createFileSystem() };
}

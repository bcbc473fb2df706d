async function doNothing() {}

/** Services that have no observable effect off the phone. */
export const noOpServices = {
    backgroundTasks: { register: doNothing, unregister: doNothing },
    haptics: { playImpact: doNothing, playSelection: doNothing },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    splashScreen: { hide: doNothing },
};

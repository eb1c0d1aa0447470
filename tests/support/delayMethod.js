/** Delays each call of `service[methodName]` by one second. */
export function delayMethod(service, methodName) {
  const method = service[methodName];
  service[methodName] = async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return method(...parameters);
  };
}

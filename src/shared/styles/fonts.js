export const FONT_ASSETS = {
  'PretendardStd-Regular': require('pretendard-std/dist/public/static/PretendardStd-Regular.otf'),
  'PretendardStd-Medium': require('pretendard-std/dist/public/static/PretendardStd-Medium.otf'),
  'PretendardStd-SemiBold': require('pretendard-std/dist/public/static/PretendardStd-SemiBold.otf'),
  'PretendardStd-Bold': require('pretendard-std/dist/public/static/PretendardStd-Bold.otf'),
};

// Apple has no purpose for research, so the study's data is declared as 'Other'.
const PURPOSE_BY_DATA_TYPE = {
  PhoneNumber: 'AppFunctionality',
  EmailAddress: 'AppFunctionality',
  UserID: 'AppFunctionality',
  DeviceID: 'AppFunctionality',
  CustomerSupport: 'AppFunctionality',
  OtherDiagnosticData: 'AppFunctionality',
  PhotosorVideos: 'Other',
  OtherUserContent: 'Other',
  ProductInteraction: 'Other',
};

// These repeat the linked libraries' own manifests, which Apple does not read from static libraries.
const REASONS_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

exports.privacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: Object.entries(PURPOSE_BY_DATA_TYPE).map(([dataType, purpose]) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

const { withAndroidManifest } = require('expo/config-plugins');

/** From Android 11 an app can tell whether WhatsApp is installed only if its manifest says it asks. */
module.exports = function withWhatsAppQuery(config) {
  return withAndroidManifest(config, (android) => {
    android.modResults.manifest.queries.push({
      intent: [
        {
          action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
          data: [{ $: { 'android:scheme': 'whatsapp' } }],
        },
      ],
    });
    return android;
  });
};

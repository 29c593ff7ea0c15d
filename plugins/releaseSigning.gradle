// Signs release builds with the upload key from Gradle properties. See docs/release.md.

def requiredProperties = [
    'SAIJAI_UPLOAD_STORE_FILE',
    'SAIJAI_UPLOAD_STORE_PASSWORD',
    'SAIJAI_UPLOAD_KEY_ALIAS',
    'SAIJAI_UPLOAD_KEY_PASSWORD',
]
def missingProperties = requiredProperties.findAll { !project.findProperty(it) }

if (missingProperties.isEmpty()) {
    def uploadConfig = android.signingConfigs.create('upload')
    uploadConfig.storeFile = project.file(project.property('SAIJAI_UPLOAD_STORE_FILE'))
    uploadConfig.storePassword = project.property('SAIJAI_UPLOAD_STORE_PASSWORD')
    uploadConfig.keyAlias = project.property('SAIJAI_UPLOAD_KEY_ALIAS')
    uploadConfig.keyPassword = project.property('SAIJAI_UPLOAD_KEY_PASSWORD')
    android.buildTypes.release.signingConfig = uploadConfig
} else {
    // Expo's template signs with the debug key. An APK can opt in to that, and a store bundle cannot.
    def allowsDebugKey = project.findProperty('SAIJAI_ALLOW_DEBUG_KEY') == 'true'
    gradle.taskGraph.whenReady { taskGraph ->
        def buildsBundle = taskGraph.hasTask(':app:bundleRelease')
        def buildsApk = taskGraph.hasTask(':app:packageRelease')
        if (buildsBundle || (buildsApk && !allowsDebugKey)) {
            throw new GradleException(
                "Release signing needs the Gradle properties ${missingProperties.join(', ')}. " +
                    'For a test APK, set SAIJAI_ALLOW_DEBUG_KEY=true instead. See docs/release.md.'
            )
        }
    }
}
